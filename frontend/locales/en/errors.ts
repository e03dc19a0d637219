/** Keyed by the `code` of an `ApiError`. */
export const errors = {
  timeout: 'The server is taking too long to answer. Try again in a moment.',
  unreachable: 'We can’t reach Sunplot. Check your connection and try again.',
  unknown: 'Something went wrong. Please try again.',
};
