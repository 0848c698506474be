import type {ReactElement} from 'react';
import {sceneIds, sceneLabels, sceneUrl} from '../../scenes/catalog';
import {setSwitch, useSwitches} from '../switches';

const troubles = [
  ['offline', 'Offline'],
  ['cameraDenied', 'Camera denied'],
  ['noCamera', 'No camera'],
  ['locationDenied', 'Location denied'],
  ['diskFull', 'Disk full'],
] as const;

const answers = [
  ['service', 'From the service'],
  ['pellet_stove', 'Pellet stove'],
  ['high_flag', 'High flag'],
  ['low_confidence', 'Low confidence'],
  ['unknown_enums', 'Unknown enums'],
  ['missing_flags', 'Missing flags'],
  ['delay', '35 s delay'],
  ['failure', 'Failure'],
  ['garbage', 'Garbage'],
] as const;

export function Panel({modelName}: {modelName: string | null}): ReactElement {
  const switches = useSwitches();
  return (
    <>
      <h1>
        <img src="/brand/mark.svg" alt="" width={32} />
        Ingle preview
      </h1>
      {modelName === null ? (
        <p className="notice">
          <strong>Answers are canned.</strong> No AI looks at your photos. To
          use a real model, copy .env.example to .env and fill it in.
        </p>
      ) : (
        <p className="notice">
          Analyze sends your photos to <strong>{modelName}</strong>.
        </p>
      )}

      <fieldset>
        <legend>In front of the camera</legend>
        {sceneIds.map(id => (
          <label key={id} className="scene">
            <img src={sceneUrl(id)} alt="" />
            {sceneLabels[id]}
            <input
              type="radio"
              name="scene"
              checked={switches.scene === id}
              onChange={() => setSwitch('scene', id)}
            />
          </label>
        ))}
      </fieldset>

      <fieldset>
        <legend>Trouble with the phone</legend>
        {troubles.map(([name, label]) => (
          <label key={name} className="chip">
            {label}
            <input
              type="checkbox"
              checked={switches[name]}
              onChange={event => setSwitch(name, event.target.checked)}
            />
          </label>
        ))}
      </fieldset>

      <fieldset>
        <legend>The answer to Analyze</legend>
        {answers.map(([answer, label]) => (
          <label key={answer} className="chip">
            {label}
            <input
              type="radio"
              name="answer"
              checked={switches.answer === answer}
              onChange={() => setSwitch('answer', answer)}
            />
          </label>
        ))}
      </fieldset>

      <fieldset>
        <a className="button" href="/phone?samples" target="phone">
          Load a sample season
        </a>
        <a className="button" href="/phone" target="phone">
          Restart the app
        </a>
      </fieldset>
    </>
  );
}
