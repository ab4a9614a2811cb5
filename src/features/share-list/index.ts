export { exportPdf, shareAsText } from './model/share-list'
