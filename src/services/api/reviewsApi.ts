import type { AxiosInstance } from 'axios';
import type {
  ModeratedReview,
  NewReview,
  OwnReview,
  Review,
  ReviewContent,
  ReviewDecision,
  ReviewsQuery,
} from '../../../domain/reviews';
import type { Page, PageQuery } from '../../../domain/wire';

export interface ReviewsApi {
  listShopReviews(shopId: string, query: ReviewsQuery): Promise<Page<Review>>;
  getOwnReview(reviewId: string): Promise<OwnReview>;
  createReview(review: NewReview): Promise<OwnReview>;
  editReview(reviewId: string, content: ReviewContent): Promise<OwnReview>;
  deleteReview(reviewId: string): Promise<void>;
  reportReview(reviewId: string): Promise<void>;
  saveReply(reviewId: string, text: string): Promise<Review>;
  listReportedReviews(query: PageQuery): Promise<Page<ModeratedReview>>;
  decideReview(reviewId: string, decision: ReviewDecision): Promise<ModeratedReview>;
}

function getReviewPath(reviewId: string): string {
  return `/reviews/${encodeURIComponent(reviewId)}`;
}

export function createReviewsApi(http: AxiosInstance): ReviewsApi {
  return {
    async listShopReviews(shopId, query) {
      const path = `/shops/${encodeURIComponent(shopId)}/reviews`;
      return (await http.get<Page<Review>>(path, { params: query })).data;
    },
    getOwnReview: async (reviewId) => (await http.get<OwnReview>(getReviewPath(reviewId))).data,
    createReview: async (review) => (await http.post<OwnReview>('/reviews', review)).data,
    editReview: async (reviewId, content) =>
      (await http.patch<OwnReview>(getReviewPath(reviewId), content)).data,
    async deleteReview(reviewId) {
      await http.delete(getReviewPath(reviewId));
    },
    async reportReview(reviewId) {
      await http.post(`${getReviewPath(reviewId)}/report`);
    },
    saveReply: async (reviewId, text) =>
      (await http.put<Review>(`${getReviewPath(reviewId)}/reply`, { text })).data,
    listReportedReviews: async (query) =>
      (await http.get<Page<ModeratedReview>>('/verifier/reviews', { params: query })).data,
    decideReview: async (reviewId, decision) =>
      (await http.post<ModeratedReview>(`/verifier${getReviewPath(reviewId)}`, { decision })).data,
  };
}
