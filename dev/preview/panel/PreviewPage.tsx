import { clear } from 'idb-keyval';
import { useEffect, useState } from 'react';
import { ConditionControls } from './ConditionControls';
import { Select } from './Select';

const SCREEN_SIZES = { '320': 568, '390': 844, '430': 932 };
type ScreenWidth = keyof typeof SCREEN_SIZES;

async function reinstallApp(): Promise<void> {
  localStorage.clear();
  await clear();
  location.reload();
}

export function PreviewPage() {
  const [width, setWidth] = useState<ScreenWidth>('390');
  const [textScale, setTextScale] = useState('1');
  const [launchCount, setLaunchCount] = useState(0);
  const [externalAction, setExternalAction] = useState('Nothing yet');

  useEffect(() => {
    const handleMessage = ({ data }: MessageEvent) =>
      data.externalAction && setExternalAction(data.externalAction);
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <>
      <iframe
        key={launchCount}
        title="Phone"
        src={`phone.html?textScale=${textScale}${location.hash}`}
        width={width}
        height={SCREEN_SIZES[width]}
      />
      <aside>
        <h1>Simulator</h1>
        <ConditionControls />
        <h2>Screen</h2>
        <Select<ScreenWidth>
          label="Width (pt)"
          value={width}
          options={Object.keys(SCREEN_SIZES) as ScreenWidth[]}
          onChange={setWidth}
        />
        <Select
          label="Text scale"
          value={textScale}
          options={['1', '1.5', '2']}
          onChange={setTextScale}
        />
        <h2>Handed to another app</h2>
        <output>{externalAction}</output>
        <div className="actions">
          <button onClick={() => setLaunchCount(launchCount + 1)}>
            Restart app
          </button>
          <button onClick={reinstallApp}>Reinstall</button>
        </div>
      </aside>
    </>
  );
}
