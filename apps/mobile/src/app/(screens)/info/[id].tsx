export { ArticleScreen as default } from '@/features/articles/presentation/article-screen';
