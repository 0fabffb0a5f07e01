import { generatedApi, type OrderPage, type Quote, type QuoteInput } from './generatedApi';
import { getPageRequest, infiniteQueryOptions } from './paging';

export const orderApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      // Each checkout starts from the current design, price and last address.
      getCheckout: { keepUnusedDataFor: 0 },
      getOrder: { providesTags: ['Order'] },
      createOrder: { invalidatesTags: ['Order'] },
      updateOrder: { invalidatesTags: ['Order'] },
      cancelOrder: { invalidatesTags: ['Order'] },
      hideOrder: { invalidatesTags: ['Order'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      getOrderPages: build.infiniteQuery<OrderPage, void, string>({
        infiniteQueryOptions,
        query: ({ pageParam }) => getPageRequest('/orders', pageParam),
        providesTags: ['Order'],
      }),
      // The generated `getQuote` is a mutation, because its method is POST.
      getCurrentQuote: build.query<Quote, QuoteInput>({
        query: body => ({ url: '/orders/quote', method: 'POST', body }),
        keepUnusedDataFor: 0,
      }),
    }),
  });
