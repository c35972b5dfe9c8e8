/** Maximum text lengths, as counted by `getTextLength`. */
export const MAX_LENGTH = {
  firstName: 50,
  community: 60,
  groupName: 40,
  bio: 500,
  message: 2000,
  voteComment: 300,
  proposalNote: 300,
  reportNote: 1000,
};

export const PAGE_SIZE = 20;
export const MAX_SUMMARY_BATCH_SIZE = 30;
