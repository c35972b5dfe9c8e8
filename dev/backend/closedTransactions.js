const CLOSED_TRANSACTION_MESSAGE = 'Transaction is invalid or closed';
const MAX_ATTEMPT_COUNT = 5;

/**
 * Makes `db` retry a transaction that the emulator closed under lock contention. The Admin SDK does
 * so for Cloud Firestore's "transaction has expired", but does not know the emulator's wording.
 */
export function retryClosedTransactions(db) {
  const runTransaction = db.runTransaction.bind(db);
  db.runTransaction = async (updateFunction, options) => {
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await runTransaction(updateFunction, options);
      } catch (error) {
        const isClosed = error.message.includes(CLOSED_TRANSACTION_MESSAGE);
        if (!isClosed || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      }
    }
  };
}
