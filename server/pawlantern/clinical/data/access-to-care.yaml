# The steps offered to an owner who cannot afford or reach a vet.
- call: Phone a clinic anyway and say what you can manage. Many give advice by phone, offer payment plans or start with the most useful test.
- do: Ask local shelters, animal charities and vet schools about low-cost care.
- do: If distance is the problem, ask about a video visit, a mobile vet or a pet taxi.
- avoid: Don’t give human painkillers. Dogs and cats tolerate very little ibuprofen.
  sources: [dunayer-2004-ibuprofen]
- do: Tell me what you’re seeing, and I’ll help you judge how urgent it is.
