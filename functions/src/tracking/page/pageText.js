const ENGLISH = {
  pageTitle: 'Track your visit',
  dateFormat: 'dddd D MMMM',
  slotLabel: 'Time slot',
  etaLabel: 'Estimated arrival',
  lateNotice: 'Your driver is running later than planned.',
  progressLabel: 'Progress',
  steps: ['Planned', 'On the way', 'Arrived', 'Finished'],
  updatedAt: 'Updated at',
  refreshNotice: 'This page updates itself. No cookies.',
  states: {
    planned: {
      status: 'Planned',
      title: 'Your visit is planned',
      message:
        'An arrival time will appear here as soon as we can estimate it.',
    },
    onTheWay: {
      status: 'On the way',
      title: 'Your driver is on the way',
      message: 'This time may change with traffic and earlier stops.',
    },
    arrived: {
      status: 'Arrived',
      title: 'Your driver has arrived',
      message: 'Keep your phone nearby in case they need to reach you.',
    },
    completed: {
      status: 'Completed',
      title: 'Your visit is complete',
      message: 'Thank you, and have a good day.',
    },
    partial: {
      status: 'Partly done',
      title: 'Your visit is partly complete',
      message: 'Contact the sender of this link to arrange the rest.',
    },
    failed: {
      status: 'Not done',
      title: 'Your visit could not be completed',
      message: 'Contact the sender of this link to arrange another one.',
    },
    expired: {
      title: 'This link is no longer active',
      message:
        'A tracking link works until the end of the day of the visit. Contact its sender for news.',
    },
    unavailable: {
      title: 'Tracking is unavailable for now',
      message: 'Keep this page open: it will try again in a moment.',
    },
  },
};

const FRENCH = {
  pageTitle: 'Suivi de passage',
  dateFormat: 'dddd Do MMMM',
  slotLabel: 'Créneau prévu',
  etaLabel: 'Arrivée estimée',
  lateNotice: 'Votre chauffeur a du retard sur l’horaire prévu.',
  progressLabel: 'Avancement',
  steps: ['Prévu', 'En route', 'Arrivé', 'Terminé'],
  updatedAt: 'Mis à jour à',
  refreshNotice: 'Actualisation automatique, sans cookie.',
  states: {
    planned: {
      status: 'Prévu',
      title: 'Notre passage est prévu',
      message:
        'L’heure d’arrivée s’affichera ici dès que nous pourrons l’estimer.',
    },
    onTheWay: {
      status: 'En route',
      title: 'Votre chauffeur est en route',
      message:
        'Cette heure peut varier selon la circulation et les arrêts précédents.',
    },
    arrived: {
      status: 'Arrivé',
      title: 'Votre chauffeur est arrivé',
      message:
        'Gardez votre téléphone à portée de main, au cas où il chercherait à vous joindre.',
    },
    completed: {
      status: 'Terminé',
      title: 'Notre passage est terminé',
      message: 'Merci et bonne journée.',
    },
    partial: {
      status: 'Partiel',
      title: 'Tout n’a pas pu être effectué',
      message: 'Contactez l’expéditeur de ce lien pour organiser la suite.',
    },
    failed: {
      status: 'Non abouti',
      title: 'Notre passage n’a pas pu aboutir',
      message:
        'Contactez l’expéditeur de ce lien pour convenir d’un autre passage.',
    },
    expired: {
      title: 'Ce lien n’est plus actif',
      message:
        'Un lien de suivi est valable jusqu’à la fin du jour du passage. Contactez son expéditeur pour en savoir plus.',
    },
    unavailable: {
      title: 'Le suivi est indisponible pour le moment',
      message:
        'Gardez cette page ouverte\u00a0: elle réessaiera dans un instant.',
    },
  },
};

export const PAGE_TEXT = { en: ENGLISH, fr: FRENCH };
