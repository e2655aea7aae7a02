import 'tsx/cjs';

import { createAppConfig } from '../app.config';

// Config plugins affect only native builds, which are made from the repository's root.
export default { ...createAppConfig('..'), plugins: [] };
