export const account = {
  fields: { name: 'Name', email: 'E-mail', phone: 'Phone (optional)' },
  fieldErrors: {
    name: 'Enter your name.',
    email: 'Enter an e-mail address like name@example.com.',
    phone: 'Enter a phone number like +56 9 1234 5678, or leave it empty.',
    regionLabel: 'Enter the town or region of your plot.',
    startMonth: 'Choose this month or a later one.',
    message: 'Your message is too long.',
  },
  signIn: {
    title: 'Sign in',
    welcome: {
      title: 'Welcome to Sunplot',
      message: 'Ask builders for free quotes and keep your projects on every phone you use.',
    },
    expired: {
      title: 'Sign in again',
      message: 'Your session has ended. Your work is safe on this phone, and anything waiting will be sent.',
    },
    providers: { apple: 'Continue with Apple', google: 'Continue with Google' },
    or: 'or',
    emailPlaceholder: 'name@example.com',
    emailHint: 'No password needed. New here? This creates your free account.',
    sendCode: 'Send me a code',
    offline: 'You need a connection to sign in.',
  },
  code: {
    title: 'Check your e-mail',
    confirmTitle: 'Confirm your e-mail',
    sentTo: 'Enter the code we sent to',
    label: '{{length}}-digit code',
    referenceHint: 'Use the e-mail marked “ref. {{reference}}”. It works for {{minutes}} minutes.',
    latestHint: 'Use the code you asked for a moment ago. It works for {{minutes}} minutes.',
    incorrect_one: 'That code isn’t right. {{count}} attempt left.',
    incorrect_other: 'That code isn’t right. {{count}} attempts left.',
    noAttemptsLeft: 'Too many wrong attempts. This code no longer works, so ask for a new one.',
    verify: 'Verify code',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    changeEmail: 'Use another e-mail',
  },
  card: {
    signedOutTitle: 'Your plans, on every phone',
    signedOutMessage: 'Sign in to request quotes and back up your projects.',
    noName: 'Add your name',
    edit: 'Edit profile',
    expired: 'Your session has ended. Sign in again to send what is waiting.',
  },
  edit: {
    phoneHint: 'Used to fill in your quote requests. Companies see it only when you send one.',
    saved: 'Profile saved',
  },
  rows: {
    title: 'Account',
    export: 'Export my data',
    exportHint: 'Your profile, requests and projects in one file',
    signOut: 'Sign out',
    delete: 'Delete my account',
  },
  signOut: {
    title: 'Sign out?',
    message:
      'Your projects and requests will be removed from this phone. They come back when you sign in again.',
    unsentTitle: 'Some of your work hasn’t been sent',
    unsentMessage:
      'Requests or project changes exist only on this phone. If you sign out now, they will be lost for good.',
    discard: 'Sign out and discard',
    done: 'Signed out',
  },
  delete: {
    title: 'Delete your account?',
    message:
      'Your projects, photos and videos will be deleted from every phone, and your details erased from your quote requests. This can’t be undone.',
    memberMessage: 'If you are your company’s only member, its homes will leave the catalog.',
    confirm: 'Delete account',
    done: 'Your account was deleted',
  },
};
