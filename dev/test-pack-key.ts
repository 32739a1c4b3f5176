/** The public half of test-signing-key.pem, for builds that only tests run. */
export const TEST_PACK_KEY = '7b4922883e47d5cc618011c34d082501f9b3caa1f11d501ae2423c13aa9a34b3';
