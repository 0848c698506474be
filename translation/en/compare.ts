export const compare = {
  action: 'Compare',
  title: 'Compare fires',
  differs: 'Differs',
  spokenDifference: '{{label}} differs: {{first}}, against {{second}}',
  spokenMatch: '{{label}}, in both: {{first}}',
};
