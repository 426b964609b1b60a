import merge from 'lodash/merge';
import common from './common.json';
import sync from './sync.json';
import scanner from './scanner.json';
import accounts from './accounts.json';
import privacy from './privacy.json';
import proofs from './proofs.json';
import navigation from './navigation.json';
import fleet from './fleet.json';
import trackingLink from './trackingLink.json';

export default merge(
  {},
  common,
  sync,
  scanner,
  accounts,
  privacy,
  proofs,
  navigation,
  fleet,
  trackingLink,
);
