import { updateAccount } from '../../store/sessionSlice';
import { generatedApi, type Account } from './generatedApi';

interface AccountLifecycle {
  dispatch: (action: ReturnType<typeof updateAccount>) => void;
  queryFulfilled: Promise<{ data: Account }>;
}

/** Copies a response into the session. The caller of the endpoint reports a failure. */
async function storeAccount(
  _argument: unknown,
  { dispatch, queryFulfilled }: AccountLifecycle,
): Promise<void> {
  const result = await queryFulfilled.catch(() => null);
  if (result) {
    dispatch(updateAccount(result.data));
  }
}

export const accountApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getAccount: { providesTags: ['Account'], onQueryStarted: storeAccount },
    updateAccount: {
      invalidatesTags: account =>
        account ? ['Design', 'DesignList', 'Feed', 'User', 'UserList'] : [],
      onQueryStarted: storeAccount,
    },
  },
});
