/** The demo studio's owner. The phrase is fixed so that any browser or phone can unlock it. */
export const DEMO_LOGIN = {
  email: 'demo@glassine.example',
  name: 'Mara Lindqvist',
  phrase:
    'divorce glide kitten clay trust tomorrow bind slight anxiety exercise ride click popular tiger recipe asset bulk quality horse marriage guess sand pudding candy',
};
