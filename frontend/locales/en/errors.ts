/** Keyed by the `code` of an `ApiError`. */
export const errors = {
  pairingCodeInvalid: 'That code doesn’t match a TV. Check the code that it shows now.',
  timeout: 'The server is taking too long to answer. Try again in a moment.',
  unreachable: 'We can’t reach Sunplot. Check your connection and try again.',
  unknown: 'Something went wrong. Please try again.',
  codeExpired: 'This code has expired or was already used. Ask for a new one.',
  tooManyCodes: 'You’ve asked for too many codes. Try again in an hour.',
  mailUnavailable: 'We couldn’t send the e-mail. Check the address and try again in a moment.',
  credentialInvalid: 'We couldn’t confirm that sign-in. Please try again.',
  providerUnavailable: 'That sign-in service isn’t answering. Try again, or use your e-mail.',
  providerEmailMissing: 'That account shares no verified e-mail address. Use your e-mail instead.',
  unauthenticated: 'Your session has ended. Sign in and try again.',
  modelUnavailable: 'This home is no longer in the catalog, so its builder can’t receive your request.',
  tooManyQuotes: 'You’ve reached today’s limit of quote requests. Try again tomorrow.',
  quoteAlreadyHandled: 'The company has already answered this request.',
  validationFailed: 'Some of the details aren’t valid. Check them and try again.',
};
