import { SERVICE_IDS } from '@riffle/contract';
import { beforeAll, describe } from 'vitest';
import type { StandInUser } from '../../../dev/services/index.ts';
import { defineContractTests } from './support/contractSuite.ts';
import { setUpStandIns, SMALL_LIBRARY } from './support/standIns.ts';

const context = setUpStandIns();

describe.each(SERVICE_IDS)('%s', (service) => {
  let user: StandInUser;
  beforeAll(() => {
    user = context.standIns.createUser(service, SMALL_LIBRARY);
  });
  defineContractTests({
    service,
    signIn: () => context.signIn(user),
    getFeedUrl: () => 'https://new.example/feed?a=1&b=c+d',
  });
});
