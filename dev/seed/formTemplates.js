export const DELIVERY_CHECK_TEMPLATE = {
  name: 'Contrôle de livraison',
  version: 1,
  fields: [
    {
      key: 'temperature',
      label: 'Température de la glacière (°C)',
      type: 'number',
      required: true,
    },
    {
      key: 'isIntact',
      label: 'Emballage intact ?',
      type: 'yes_no',
      required: true,
    },
    {
      key: 'recipient',
      label: 'Remis à',
      type: 'single_choice',
      required: true,
      options: ['Le client', 'L’accueil', 'Un voisin'],
    },
  ],
};

export const SERVICE_REPORT_TEMPLATE = {
  name: 'Rapport d’intervention',
  version: 3,
  fields: [
    { key: 'summary', label: 'Travaux réalisés', type: 'text', required: true },
    {
      key: 'pressure',
      label: 'Pression (bar)',
      type: 'number',
      required: true,
    },
    {
      key: 'isWorking',
      label: 'Appareil en service ?',
      type: 'yes_no',
      required: true,
    },
    {
      key: 'visitType',
      label: 'Type de visite',
      type: 'single_choice',
      required: true,
      options: ['Entretien', 'Dépannage', 'Installation'],
    },
    {
      key: 'parts',
      label: 'Pièces remplacées',
      type: 'multi_choice',
      required: false,
      options: ['Filtre', 'Joint', 'Sonde'],
    },
    {
      key: 'plate',
      label: 'Photo de la plaque',
      type: 'photo',
      required: true,
    },
    {
      key: 'nextVisit',
      label: 'Prochaine visite',
      type: 'date',
      required: false,
    },
  ],
};
