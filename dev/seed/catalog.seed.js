import {runAdmin} from '../../test/support/admin.js';

export const seed = ({env}) => runAdmin({env: {...process.env, ...env}}, 'catalog-starter');
