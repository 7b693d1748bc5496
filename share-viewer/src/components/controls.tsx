import type { ComponentProps, ReactElement } from 'react';

import { Icon, type IconName } from './Icon';

export function IconButton({
  icon,
  label,
  ...props
}: { icon: IconName; label: string } & ComponentProps<'button'>): ReactElement {
  return (
    <button type="button" className="icon-button" aria-label={label} title={label} {...props}>
      <Icon name={icon} />
    </button>
  );
}

export function PrimaryButton({
  icon,
  children,
  ...props
}: { icon?: IconName } & ComponentProps<'button'>): ReactElement {
  return (
    <button type="button" className="primary-button" {...props}>
      {icon && <Icon name={icon} />}
      {children}
    </button>
  );
}

export function Message({
  icon,
  title,
  message,
  children,
}: { icon: IconName; title: string; message: string } & ComponentProps<'div'>): ReactElement {
  return (
    <div className="message">
      <span className="icon-tile large">
        <Icon name={icon} />
      </span>
      <h1>{title}</h1>
      <p>{message}</p>
      {children}
    </div>
  );
}
