import type { ReactNode } from 'react';

import partnerNumbers from '@dev/partnerNumbers.json';

const OUTCOMES: { label: string; bvn?: string; nin?: string; cac?: string }[] =
  Object.values(partnerNumbers);

export function PartnerNumbers(): ReactNode {
  return (
    <>
      <h2>Verification partner</h2>
      <div>Any other number matches the details that are first sent with it.</div>
      <table>
        <thead>
          <tr>
            {['Result', 'BVN', 'NIN', 'CAC'].map((title) => (
              <th key={title} align="left">
                {title}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {OUTCOMES.map(({ label, bvn, nin, cac }) => (
            <tr key={label}>
              <td>{label}</td>
              <td>{bvn}</td>
              <td>{nin}</td>
              <td>{cac}</td>
            </tr>
          ))}
        </tbody>
      </table>
    </>
  );
}
