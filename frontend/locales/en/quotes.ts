export const quotes = {
  signIn: {
    title: 'Sign in for a free quote',
    message: 'Ask {{company}} about {{model}}. Nothing is shared until you agree.',
  },
  form: {
    title: 'Request a quote',
    priceNotice: 'The company gives the final quote, free of charge.',
    offline: 'You can still send it. It goes out as soon as you’re back online.',
    contactTitle: 'How to reach you',
    planTitle: 'Your plans',
    sharingTitle: 'What you share',
    region: 'Plot region',
    regionPlaceholder: 'Town or region',
    startMonth: 'Intended start',
    startYear: 'Year',
    message: 'Message (optional)',
    messagePlaceholder: 'Slope, access, changes you’d like, questions…',
    shareProject: 'Add a summary of “{{project}}”',
    shareProjectHint: 'Your exact location and photos are never sent.',
    send: 'Send request',
    sendAnyway: 'Send anyway',
    consentNeeded: 'To send, tick the consent box at the end.',
  },
  // Requests store the version that was accepted. To change the text, add a version; never edit one.
  consent: {
    v1: {
      statement: 'I agree to share my details with {{company}}',
      data: '{{company}} will receive my name, e-mail, phone (if given), plot region, intended start and message, with the home I chose, its reference price and the date of this request.',
      projectSummary:
        'It will also receive my plot’s size, the direction the house faces and the pool’s size.',
      purpose:
        'It needs them to contact me about this quote. Until it does, I can withdraw the request and erase these details.',
    },
  },
  summary: {
    plot: 'Plot {{size}}',
    heading: 'facing {{direction}} ({{degrees}}°)',
    pool: 'pool {{size}}, {{depth}} deep',
    noPool: 'no pool',
  },
  repeated: {
    title: 'Send a second request?',
    message: 'You already have an open request with {{company}} for {{model}}.',
  },
  outOfArea: {
    title: 'Outside their service area',
    message:
      '{{company}} doesn’t list this area among the places where it builds, so it may turn your request down.',
  },
  confirmation: {
    viewRequests: 'View my requests',
    sent: {
      title: 'Request sent',
      message: '{{company}} has your request for {{model}} and will contact you directly.',
    },
    waiting: {
      title: 'Waiting to send',
      message:
        'Your request is saved on this phone. We’ll send it to {{company}} as soon as Sunplot can connect.',
    },
    rejected: { title: 'Your request wasn’t sent', message: 'Open My requests to see why.' },
  },
  list: {
    title: 'My requests',
    signedOutTitle: 'Follow your quotes here',
    signedOutMessage: 'Sign in to ask companies for a free quote and see when they get in touch.',
    emptyTitle: 'No requests yet',
    emptyMessage: 'Found a home you like? Ask for a free quote and follow it here.',
    waitingHint: 'Saved on this phone. It goes out by itself as soon as Sunplot can connect.',
    details: 'Details',
    edit: 'Edit and resend',
    withdraw: 'Withdraw',
  },
  statuses: {
    waiting: 'Waiting to send',
    rejected: 'Not sent',
    sent: 'Sent',
    contacted: 'Contacted',
    closed: 'Closed',
    withdrawn: 'Withdrawn',
  },
  timeline: { sent: 'Requested', contacted: 'First contact', closed: 'Finished', withdrawn: 'Withdrawal' },
  details: {
    dataTitle: 'Your details',
    phone: 'Phone',
    message: 'Message',
    project: 'Project summary',
    erased: 'You withdrew this request, so your details were erased and the company no longer sees it.',
    consentTitle: 'Your consent',
    acceptedAt: 'Accepted on {{time}}',
  },
  keepRequest: 'Keep it',
  withdraw: {
    title: 'Withdraw this request?',
    message: '{{company}} will no longer see it, and your details and message will be erased.',
    confirm: 'Withdraw request',
    done: 'Request withdrawn',
  },
  discard: {
    title: 'Discard this request?',
    message: 'It won’t be sent to {{company}}, and what you wrote will be lost.',
    confirm: 'Discard request',
  },
};
