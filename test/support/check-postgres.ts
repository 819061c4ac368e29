export { checkPostgres as setup } from '../../dev/server/postgres';
