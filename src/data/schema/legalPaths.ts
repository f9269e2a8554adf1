/** The public pages, which the server writes and the app links to. */
export const LEGAL_PATHS = { privacy: "/privacy", imprint: "/imprint", deleteAccount: "/delete-account" };
