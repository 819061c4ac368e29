import { name, recordBase } from '../fields/stored';

export const groupRecordSchemas = { group: recordBase.extend({ name }) };
