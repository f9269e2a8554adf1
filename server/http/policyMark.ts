/**
 * The service worker keeps the page with its headers, and fetches it again only when its revision changes. The build adds
 * this mark to that revision, and the server puts a digest of its content security policy in the mark's place.
 */
export const POLICY_MARK = "-POLICY_DIGEST";
