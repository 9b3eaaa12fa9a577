import { createActionSchema } from '@/domain/actionSchema';
import { i18n } from '@/locales';

export const actionSchema = createActionSchema((code, values) =>
  i18n.t(`actions:invalid.${code}`, { ...values }),
);
