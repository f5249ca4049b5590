export { ScorecardsScreen as default } from '@/features/billing/scorecards/ScorecardsScreen';
