/** Sends every request of `store` to the axios `adapter`. */
export function setHttpAdapter(store, adapter) {
  store.dispatch((_dispatch, _getState, { httpClient }) => {
    httpClient.defaults.adapter = adapter;
  });
}
