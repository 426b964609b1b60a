import { renderHtml, renderPlainText } from './emailTemplates';
import { getEmailText } from './emailText';
import { LOGO_ATTACHMENT } from './logoAttachment';

function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

function renderEmail(kind, { email, user, employer }, values) {
  const displayName = collapseWhitespace(user.displayName);
  const employerName = collapseWhitespace(employer.name);
  const emailText = getEmailText(employer.language, {
    displayName,
    employerName,
  });
  const { subject, steps = [] } = emailText[kind];
  const context = {
    ...emailText[kind],
    ...values,
    greeting: emailText.greeting,
    footer: emailText.footer,
    steps: steps.map((text, index) => ({ number: index + 1, text })),
    language: employer.language,
    logoCid: LOGO_ATTACHMENT.cid,
    email,
    employerName,
  };
  return {
    to: { name: displayName, address: email },
    subject: employerName ? `${subject} – ${employerName}` : subject,
    text: renderPlainText(context),
    html: renderHtml(context),
    attachments: [LOGO_ATTACHMENT],
  };
}

/** Returns a nodemailer message. `recipient` is `{ email, user, employer }`. */
export function renderCredentialsEmail(recipient, password) {
  return renderEmail('credentials', recipient, { password });
}

export function renderPasswordResetEmail(recipient, resetUrl) {
  return renderEmail('passwordReset', recipient, { resetUrl });
}
