/** The standard wording of the public pages. A line that starts with # is a heading. */
export const standardPolicies = {
  contact: `{legalName}
{address}
Phone: {phone}
E-mail: {email}
GSTIN: {gstin}

# Complaints
Open the order or visit in the app and choose Get help. You get a complaint number at once, and our reply in the same place. We aim to settle every complaint within a month.

Grievance officer: {grievanceOfficer}

You can also call the National Consumer Helpline on 1915.`,

  terms: `These terms are between you and {legalName}, {address}.

# Prices and payment
Prices are in rupees and include all taxes. You can pay by UPI, card or net banking, and at a visit also in cash, below ₹2 lakh on one bill. An order or a booking that is not paid within 30 minutes is cancelled.

# Orders
Delivery costs {deliveryFee}, and is free from {freeDeliveryFrom}. We deliver in the slot that you choose, to the PIN codes that we serve. Most of our sarees are one of a kind. If someone pays for the last piece just before you, we refund you in full.

# Visits
A stylist brings up to 10 sarees to your home. The deposit is {deposit}. It counts toward the sarees that you keep, and is not returned if you keep none. You pay the rest before they are handed over. A wish list reserves nothing.

# Colours
We photograph each saree as truly as we can, but screens differ, and handloom has small irregularities.`,

  refunds: `# Cancelling an order
You can cancel in the app until the order is shipped, for a full refund.

# Cancelling or moving a visit
Cancel at least 6 hours before the visit and the {deposit} deposit is refunded in full. After that it is not. You can change the time twice, until 6 hours before. If we cancel, or do not come, we always refund the deposit.

# Returns and exchanges
We take back a saree that is defective, is not as described, or came late. Choose Get help on the order or visit, or call {phone}. We refund what you paid for that saree, but not a delivery fee. For an exchange, we refund one saree and sell you the other.

# How you are refunded
A payment by UPI, card or net banking goes back the way that it came, and can take a few days to show at your bank. Any other payment is refunded by the shop directly.`,

  privacy: `{legalName} holds your data, and uses it only as this page says.

# What we hold, and why
Your mobile number, to sign you in and to reach you.

Your name and addresses, with a map pin if you set one, to deliver and to visit.

Your orders, visits, payments and complaints, to serve you and to keep our accounts.

Your family shortlist, with the first names that voters give.

A token for your phone, to send notifications. We send offers only if you switch them on, and you can switch them off at any time.

# Who else sees it
Your stylist sees your address and phone until your visit is closed. Our payment service gets your mobile number and the amount; we never see your card or UPI PIN. Our SMS service gets your number, our notification service the text of each notification, and a courier your address. We do not sell your data.

# Your rights
In the app, under Account, you can correct your details, download your data and delete your account. For anything else, write to our grievance officer.

Grievance officer: {grievanceOfficer}
E-mail: {email}
Phone: {phone}

If we do not settle it, you can complain to the Data Protection Board of India. The shop is for people of 18 and over.`,

  'delete-account': `Sign in to the {name} app, on your phone or on this site. Open Account and choose Delete my account. If you cannot sign in, call {phone}.

Any open order or visit must be finished first, with nothing left to pay or refund.

# What is erased
Your name, mobile number, addresses, notes, shortlist, complaints, notifications and sign-ins, at once. Copies in our backups go as those backups are replaced.

# What we must keep
Tax law requires us to keep invoices, credit notes, receipts and challans as they were issued, with the name and address on them, and the amounts paid. They are kept for 72 months from the due date of that year’s annual return, and only the shop’s operators can open them.`,
} as const;
