import { UNIT_NAMES } from '@jorakhata/domain/statements/unit-names';

export const units = UNIT_NAMES.en;
