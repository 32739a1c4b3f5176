/** The public half of signing-key.pem. Anyone can sign with that, so only the dev entry trusts it. */
export const DEV_PACK_KEY = 'be7936bdbb22f3aa7d55b617cd924009b37bb9580e403ee5e2835dcff9288b6a';
