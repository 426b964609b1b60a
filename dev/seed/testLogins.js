export const TEST_PASSWORD = 'jalon-demo';

export const TEST_LOGINS = [
  { email: 'lea.martin@example.fr', description: 'Car driver, 14 missions' },
  { email: 'hugo.petit@example.fr', description: 'Car driver, 5 missions' },
  {
    email: 'marc.lefevre@example.fr',
    description: 'Truck technician, 6 missions',
  },
  { email: 'ines.moreau@example.fr', description: 'Courier, 120 missions' },
  { email: 'noah.blanc@example.fr', description: 'Driver with no mission' },
  { email: 'claire.dubois@example.fr', description: 'Fleet manager' },
  {
    email: 'yann.leroux@example.fr',
    description: 'Manager of another employer',
  },
];
