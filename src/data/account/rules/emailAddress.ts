/**
 * Whether mail could reach this address from the internet. `fay@example` is a valid address all the same, and an account
 * may have been made with one, so this only brings a question. It needs no zod, which Welcome loads late.
 */
export const looksComplete = (email: string) => /^[^.@]+(\.[^.@]+)*@([^.@]+\.)+[a-z][a-z\d-]+$/i.test(email);
