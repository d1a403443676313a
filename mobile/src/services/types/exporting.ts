import type { OpenOutlet } from '@glassine/core/exporting/exporter';
import type { Way } from '@glassine/core/exporting/job';

export interface ExportOutlets {
  /** The best first. */
  ways: [Way, ...Way[]];
  open: OpenOutlet;
}
