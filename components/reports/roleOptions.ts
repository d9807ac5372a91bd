import { t } from '@/constants/text';
import { ROLES } from '@/domain/roles';

export const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }));
