import type { ReactNode } from 'react'

type Props = { heading?: ReactNode; status?: ReactNode; tools: ReactNode; children: ReactNode }

export function Page({ heading, status, tools, children }: Props): ReactNode {
  return (
    <div className="page">
      <header>
        <div className="brand">
          <img src="/favicon.svg" alt="" width={40} height={40} />
          Hearleaf
        </div>
        {heading}
        {status}
        <div className="tools">{tools}</div>
      </header>
      <main>{children}</main>
    </div>
  )
}
