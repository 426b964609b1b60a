// Each language is a function of `{ displayName, employerName }`. `employerName` can be empty.

const getEnglishText = ({ displayName, employerName }) => ({
  greeting: `Hello ${displayName},`,
  footer: `Sent by Jalon for ${employerName || 'your employer'}. For any question, contact your manager: replies to this e-mail are not read.`,
  credentials: {
    subject: 'Your Jalon login details',
    title: 'Your account is ready',
    introduction: `${employerName || 'Your employer'} has set up your account on Jalon, the app for the day’s missions.`,
    emailLabel: 'E-mail',
    passwordLabel: 'Password',
    steps: [
      'Open Jalon on your phone, somewhere with signal.',
      'Sign in. Type the password in lower case, with its hyphens.',
      'Choose a password of your own, then delete this e-mail.',
    ],
    note: 'Keep this password to yourself. If you received several e-mails, only the latest one works.',
  },
  passwordReset: {
    subject: 'Reset your Jalon password',
    title: 'Choose a new password',
    introduction:
      'We received a request to reset your Jalon password. This link works once, for one hour.',
    action: 'Choose a password',
    linkHint:
      'If the button does not work, copy this address into your browser:',
    note: 'Not your request? Ignore this e-mail: your current password still works.',
  },
});

const getFrenchText = ({ displayName, employerName }) => ({
  greeting: `Bonjour ${displayName},`,
  footer: `Envoyé par Jalon pour ${employerName || 'votre employeur'}. Pour toute question, contactez votre responsable\u00a0: les réponses à cet e-mail ne sont pas lues.`,
  credentials: {
    subject: 'Vos identifiants Jalon',
    title: 'Votre compte est prêt',
    introduction: `${employerName || 'Votre employeur'} a créé votre compte sur Jalon, l’application des missions du jour.`,
    emailLabel: 'E-mail',
    passwordLabel: 'Mot de passe',
    steps: [
      'Ouvrez Jalon sur votre téléphone, là où vous avez du réseau.',
      'Connectez-vous. Saisissez le mot de passe en minuscules, avec ses tirets.',
      'Choisissez votre propre mot de passe, puis supprimez cet e-mail.',
    ],
    note: 'Gardez ce mot de passe pour vous. Si vous avez reçu plusieurs e-mails, seul le dernier est valable.',
  },
  passwordReset: {
    subject: 'Réinitialisez votre mot de passe Jalon',
    title: 'Choisissez un nouveau mot de passe',
    introduction:
      'Nous avons reçu une demande de réinitialisation de votre mot de passe Jalon. Ce lien est valable une seule fois, pendant une heure.',
    action: 'Choisir un mot de passe',
    linkHint:
      'Si le bouton ne fonctionne pas, copiez cette adresse dans votre navigateur\u00a0:',
    note: 'Vous n’avez rien demandé\u00a0? Ignorez cet e-mail\u00a0: votre mot de passe actuel reste valable.',
  },
});

const TEXT_FACTORIES = { en: getEnglishText, fr: getFrenchText };

export function getEmailText(language, names) {
  return TEXT_FACTORIES[language](names);
}
