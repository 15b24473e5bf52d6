import { z } from 'zod';

import { nameField } from './fields';

export const unitSchema = z.object({ name: nameField });
