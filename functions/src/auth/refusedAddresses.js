// A suspended account that deletes itself leaves a keyed hash of each address, which refuses a new
// sign-up until a moderator lifts it. `writer` is a transaction or a batch.
import { OperationError } from '../core/OperationError.js';
import { createSignature } from '../core/signing.js';
import { getUserAddresses } from './addresses.js';

export function getRefusedAddressRef(context, address) {
  return context.db.doc(`refusedAddresses/${createSignature(context, 'refusedAddress', address)}`);
}

export function refuseUserAddresses(writer, context, user) {
  for (const address of getUserAddresses(user)) {
    writer.set(getRefusedAddressRef(context, address), {
      userId: user.authId,
      createdAt: context.clock.getTime(),
    });
  }
}

export function liftRefusedAddress(writer, context, address) {
  writer.delete(getRefusedAddressRef(context, address));
}

export async function isAddressRefused(context, address) {
  return (await getRefusedAddressRef(context, address).get()).exists;
}

export async function assertAddressAllowed(context, address) {
  if (await isAddressRefused(context, address)) {
    throw new OperationError('ADDRESS_REFUSED', 'address belongs to a deleted suspended account', {
      supportEmail: context.config.supportEmail,
    });
  }
}
