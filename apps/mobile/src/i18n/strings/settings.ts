import { defineStrings } from '@/i18n/define-strings';

export default defineStrings({ title: 'settings' }, { title: 'settings' });
