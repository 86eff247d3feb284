export const help = {
  action: 'Get help',
  ask: 'Tell us what went wrong. You get a complaint number at once, and our reply shows here.',
  message: 'What happened?',
  need: 'Write a few words first, up to {{limit}} characters.',
  send: 'Send to the shop',
  complaint: 'Complaint {{number}}',
  waiting: 'Waiting for the shop’s reply',
  replied: 'The shop replied on {{moment}}',
} as const;
