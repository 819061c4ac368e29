export const TEST_LOGINS = {
  grocery: { phone: '+8801700000001', label: 'Rahim Store (grocery)' },
  wholesaler: { phone: '+8801700000002', label: 'Haji Traders (wholesaler)' },
  newcomer: { phone: '+8801700000003', label: 'Empty account' },
};
