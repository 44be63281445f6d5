import { putSettings } from '@/db/settings';
import { settingsSchema } from '@/utils/input/schemas';

/** Preferences that no stored figure depends on. Prices are cost edits. */
export const createSettingsService = ({ db }) => ({
  update: changes =>
    db.write(() => [putSettings(settingsSchema.validateSync(changes))]),
});
