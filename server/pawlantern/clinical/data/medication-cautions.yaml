# Complaints that are more urgent while the pet has a reminder for one of these medicines.
- label: Anti-inflammatory painkiller
  medications: 'carprofen|rimadyl|novox|vetprofen|meloxi|metacam|loxicom|coxib|previcox|deramaxx|onsior|grapiprant|galliprant|ketoprofen|piroxicam|aspirin'
  complaints: [single-vomit, persistent-vomiting, mild-diarrhoea, persistent-diarrhoea, blood-in-stool, skipped-meal, reduced-appetite]
  window: today
  reason: '{name} takes an anti-inflammatory painkiller, and this can be an early sign that it’s harming the stomach or kidneys.'
  step:
    call: Call your vet today, and give no more of the painkiller until they’ve answered.
