/** Returns the most recognisable name that `account` has. */
export function getAccountName(t, { status, firstName, address }) {
  return status === 'deleted' ? t('common.deletedUser') : (firstName ?? address);
}

export function getAccountNameAndAge(t, account) {
  const name = getAccountName(t, account);
  return account.age ? t('common.nameAndAge', { name, age: account.age }) : name;
}
