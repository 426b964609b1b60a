// Every name is invented.

export const CUSTOMER_NAMES = [
  'Boulangerie Perrin',
  'Lycée Pasteur',
  'Café Colette',
  'Garage Morel',
  'Pharmacie du Marché',
  'Élodie Garnier',
  'Atelier Benali',
  'Hôtel de la Gare',
  'Librairie des Arcades',
  'Samuel Okafor',
  'Cabinet dentaire des docteurs Lemaître-Vasseur et Chevallier',
  'Fleurs de Valmont',
  'Crèche Les Lucioles',
  'Nadia Haddad',
  'Fromagerie Aubert',
  'Cycles Renard',
  'Maëlle Le Goff',
  'Résidence Les Tilleuls',
  'Imprimerie du Pont',
  'Victor Da Silva',
  'Épicerie Saint-Roch',
  'Clinique vétérinaire du Parc',
  'Chloé Marchand',
];

export const INSTRUCTIONS = [
  'Livraison par la cour, sonner deux fois.',
  '',
  'Appeler 10 minutes avant. Stationnement possible devant le portail.',
  '',
  'Porte latérale, code 4821. Garder la glacière à la verticale.',
  '3e étage, sans ascenseur.',
];
