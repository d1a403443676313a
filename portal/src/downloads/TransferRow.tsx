import { formatBytes, formatShare } from '#words/format';
import { alertCircleOutline, checkmarkOutline, downloadOutline } from 'ionicons/icons';
import type { ComponentChildren, JSX } from 'preact';
import { describeError } from '../kit/describeError';
import { Icon } from '../kit/Icon';
import { Notice } from '../kit/Notice';
import { ProgressBar } from '../kit/ProgressBar';
import { toneStyle } from '../kit/tone';
import { downloads as text } from '#words/downloads';
import './downloads.css';
import type { Transfer } from './transfer';

const LOOKS = {
  waiting: { icon: downloadOutline, tone: 'muted' },
  running: { icon: downloadOutline, tone: 'accent' },
  saved: { icon: checkmarkOutline, tone: 'success' },
  failed: { icon: alertCircleOutline, tone: 'danger' },
} as const;

export function TransferRow(props: {
  transfer: Transfer;
  /** It is fetched for the share sheet, so having arrived it is not saved yet. */
  isForSheet?: boolean;
  children?: ComponentChildren;
}): JSX.Element {
  const { name, size, leftOut = 0, awaited } = props.transfer.download;
  const [stage, progress] = [props.transfer.stage.value, props.transfer.progress.value];
  const fault = props.transfer.fault.value;
  const isRunning = stage.name === 'running';
  const { icon, tone } = LOOKS[props.isForSheet && stage.name === 'saved' ? 'running' : stage.name];
  return (
    <div class="transfer" role="group" aria-label={name}>
      <div class="transfer-summary">
        <span class="icon-tile tinted" style={toneStyle(tone)}>
          <Icon icon={icon} size={22} />
        </span>
        <div class="transfer-words">
          <bdi>{name}</bdi>
          <p class="detail">
            {isRunning ? text.progress(formatShare(progress * size, size)) : formatBytes(size)}
          </p>
        </div>
        {props.children}
      </div>
      {isRunning && <ProgressBar label={name} value={progress} />}
      {Boolean(fault) && (
        <Notice tone="warning">
          <p>{describeError(fault)}</p>
          <p class="detail">{text.stillTrying}</p>
        </Notice>
      )}
      {awaited && (
        <Notice tone="warning">
          {awaited} {text.notWhole}
        </Notice>
      )}
      {leftOut > 0 && <Notice>{text.someGone(leftOut)}</Notice>}
      {stage.name === 'failed' && (
        <Notice tone="danger">
          <p>{describeError(stage.error)}</p>
          {stage.leftPart && <p class="detail">{text.incomplete}</p>}
        </Notice>
      )}
      {stage.name === 'waiting' && stage.leftPart && (
        <Notice tone="warning">
          <p>{text.incomplete}</p>
        </Notice>
      )}
    </div>
  );
}
