import { generatedApi } from './generatedApi';

/** Lists of designs, and the design counts on profiles. */
const LIST_TAGS = ['DesignList', 'Feed', 'User'] as const;

function getEditTags(_result: unknown, error: unknown, { designId }: { designId: string }) {
  return error ? [] : [...LIST_TAGS, { type: 'Design' as const, id: designId }];
}

export const designApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getDesign: {
      providesTags: (_result, _error, { designId }) => [{ type: 'Design', id: designId }],
    },
    listDesigns: { providesTags: ['DesignList'] },
    createDesign: {
      invalidatesTags: design => (design ? [...LIST_TAGS, { type: 'Design', id: design.id }] : []),
    },
    remixDesign: { invalidatesTags: design => (design ? LIST_TAGS : []) },
    updateDesign: { invalidatesTags: getEditTags },
    updateDesignVisibility: { invalidatesTags: getEditTags },
    deleteDesign: { invalidatesTags: getEditTags },
  },
});
