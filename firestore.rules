rules_version = '2';

// Sheaf uses no Firestore. firebase.json omits this file, because deploying it would enable Firestore.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
