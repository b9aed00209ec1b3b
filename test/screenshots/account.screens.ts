import { defineScreens } from './support/defineScreens';

defineScreens([{ name: 'account', path: '/account', login: 'operator', states: ['signed-out'] }]);
