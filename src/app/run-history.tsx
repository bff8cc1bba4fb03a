export { RunHistoryScreen as default } from '../features/runs/run-history-screen';
