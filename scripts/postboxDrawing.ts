/** The family postbox, 200 × 300, in two parts that an envelope can pass between. */
export const familyPostbox = {
  top: `<rect x="22" y="52" width="156" height="80" fill="#C43D34"/>
<path d="M22 46Q26 4 100 4T178 46Z" fill="#C43D34"/><rect x="10" y="42" width="180" height="18" rx="9" fill="#962A24"/>
<path d="M28 30Q42 1 100 1T172 30Q162 38 150 29Q138 40 122 29Q104 41 88 29Q72 39 58 29Q42 39 28 30Z" fill="#EEF4FB" stroke="#C5D6EA" stroke-width="2"/>
<rect x="34" y="70" width="132" height="36" rx="10" fill="#F2C96B"/><rect x="41" y="77" width="118" height="24" rx="5" fill="#3A1512"/>`,
  front: `<path d="M22 98H178V276H22Z" fill="#C43D34"/><path d="M34 97H166Q166 107 156 107H44Q34 107 34 97Z" fill="#F2C96B"/>
<rect x="46" y="128" width="108" height="128" rx="10" fill="#B3362F" stroke="#962A24" stroke-width="3"/>
<circle cx="100" cy="188" r="30" fill="none" stroke="#1F6F5C" stroke-width="15"/>
<g fill="#F2C96B"><circle cx="100" cy="158" r="4"/><circle cx="74" cy="173" r="4"/><circle cx="126" cy="173" r="4"/><circle cx="73" cy="201" r="4"/><circle cx="127" cy="201" r="4"/>
<path d="M100 219L82 208V230ZM100 219L118 208V230Z"/><circle cx="100" cy="219" r="6"/></g>
<rect x="12" y="272" width="176" height="26" rx="7" fill="#5D6D7E"/>`,
};
