import { Page } from '../components/Page';

export function ImportPage() {
  return <Page title="Import">{null}</Page>;
}
