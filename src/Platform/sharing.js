import Share from 'react-native-share';

async function shareMessage(message) {
  await Share.open({ message, failOnCancel: false });
}

export const sharing = { shareMessage };
